import { AppText, Card, InitiativeMeta } from '../../components';

/** The card that names what is about to be signed. */
export function InitiativeTitleCard({ initiative }) {
  return (
    <Card>
      <InitiativeMeta initiative={initiative} badge={null} />
      <AppText variant="title">{initiative.title}</AppText>
    </Card>
  );
}

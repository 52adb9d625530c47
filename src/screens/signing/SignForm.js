import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/ApiError';
import {
  CheckboxRow,
  FieldError,
  Footnote,
  Notice,
  OnlineButton,
  RowGroup,
  Screen,
} from '../../components';
import { useScrollTarget } from '../../hooks/useScrollTarget';
import { InitiativeTitleCard } from './InitiativeTitleCard';
import { SignerSummary } from './SignerSummary';
import { getRequirements, getStatementNames } from './signingRules';
import { useSigningMinutesLeft } from './useSigningMinutesLeft';

/** Sign confirm for a user who can sign. `onConfirm` receives the affirmations. */
export function SignForm({ initiative, user, requiredAffirmations, isSigning, error, onConfirm }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const statementsTarget = useScrollTarget(scrollRef);
  const [checkedByName, setCheckedByName] = useState({});
  const [hasTriedToConfirm, setHasTriedToConfirm] = useState(false);
  const minutesLeft = useSigningMinutesLeft(user);

  const statementNames = getStatementNames(requiredAffirmations);
  const areAllChecked = statementNames.every((name) => checkedByName[name]);
  const provenRequirements = getRequirements(initiative).filter(
    (name) => !requiredAffirmations.includes(name),
  );

  function handleConfirmPress() {
    setHasTriedToConfirm(true);
    if (areAllChecked) {
      onConfirm(requiredAffirmations);
    } else {
      statementsTarget.scrollIntoView();
    }
  }

  const footer = (
    <>
      <FieldError
        message={hasTriedToConfirm && !areAllChecked && t('signing.affirmationRequired')}
      />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <OnlineButton
        label={t(error?.status === null ? 'common.retry' : 'signing.confirm')}
        note={minutesLeft > 0 && t('signing.validFor', { count: minutesLeft })}
        loading={isSigning}
        onPress={handleConfirmPress}
      />
    </>
  );

  return (
    <Screen title={t('signing.confirmTitle')} footer={footer} scrollRef={scrollRef}>
      <Notice tone="success" title={t('identity.identifiedAs', { name: user.full_name })} />
      <InitiativeTitleCard initiative={initiative} />
      <SignerSummary user={user} provenRequirements={provenRequirements} />
      {statementNames.length > 0 && (
        <View onLayout={statementsTarget.onLayout}>
          <RowGroup>
            {statementNames.map((name) => (
              <CheckboxRow
                key={name}
                label={t(`signing.statements.${name}`, {
                  municipality: initiative.municipality_name,
                })}
                checked={Boolean(checkedByName[name])}
                invalid={hasTriedToConfirm}
                disabled={isSigning}
                onChange={(isChecked) => setCheckedByName({ ...checkedByName, [name]: isChecked })}
              />
            ))}
          </RowGroup>
        </View>
      )}
      <Footnote>{t(`signing.handoverNote.${initiative.target_type}`)}</Footnote>
    </Screen>
  );
}

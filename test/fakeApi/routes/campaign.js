import { createNotFoundRefusal, createRefusal } from '../responses';

export default function registerCampaign(api) {
  const dailyCountsByInitiative = new Map();
  const receiptListsByInitiative = new Map();
  /** The open live connections, each mapped to its initiative. */
  const viewers = new Map();

  function listDailyCounts(initiative) {
    const { published_at, signature_count } = initiative;
    const onPublicationDay = [{ day: published_at.slice(0, 10), signature_count }];
    return dailyCountsByInitiative.get(initiative) ?? (signature_count > 0 ? onPublicationDay : []);
  }

  /** Returns the receipt list, with a generated code for each signature that has no record. */
  function buildReceiptList(initiative) {
    const knownCodes = api.signatures.all
      .filter((signature) => signature.initiative === initiative)
      .map((signature) => signature.receipt_code);
    const lines = Array.from(
      { length: initiative.signature_count },
      (_, index) => `${knownCodes[index] ?? `0000-0000-0000-${String(index).padStart(4, '0')}`}\n`,
    );
    return lines.sort().join('');
  }

  function sendCount(socket, { signature_count, status }) {
    socket.send(JSON.stringify({ signature_count, status }));
  }

  /** Applies `changes` to an initiative, and sends its count to its viewers. */
  function broadcastChanges(initiative, changes) {
    Object.assign(initiative, changes);
    for (const [socket, watched] of viewers) {
      if (watched === initiative) sendCount(socket, initiative);
    }
  }

  api.handle('listDailyCounts', ({ params }) => {
    const initiative = api.initiatives.findPublished(params.id);
    return initiative
      ? { items: listDailyCounts(initiative), next_cursor: null }
      : createNotFoundRefusal();
  });

  api.handle('getReceiptList', ({ params }) => {
    const initiative = api.initiatives.findPublished(params.id);
    return receiptListsByInitiative.get(initiative) ?? buildReceiptList(initiative);
  });

  api.handle('getShareQRCode', ({ params }) => `<svg id="${params.id}"/>`);

  api.handle('withdrawSignature', ({ user, params }) => {
    const initiative = api.initiatives.findPublished(params.id);
    if (!api.initiatives.isSignable(initiative)) {
      return createRefusal(409, 'closed', 'Collection closed');
    }
    if (!api.users.hasOpenSigningWindow(user)) {
      return createRefusal(403, 'session_expired', 'Session expired, try again');
    }
    const signature = api.signatures.find(user, initiative);
    if (signature) {
      api.signatures.all.splice(api.signatures.all.indexOf(signature), 1);
      initiative.signature_count -= 1;
    }
    return { signature_count: initiative.signature_count };
  });

  api.handleWebSocket('watchLiveCount', (socket, request) => {
    const [, , initiativeId] = request.url.split('/');
    const initiative = api.initiatives.findPublished(initiativeId);
    if (!initiative) {
      socket.close();
      return;
    }
    viewers.set(socket, initiative);
    socket.on('close', () => viewers.delete(socket));
    sendCount(socket, initiative);
  });

  return {
    viewers,
    broadcastChanges,
    buildReceiptList,
    setDailyCounts: (initiative, items) => dailyCountsByInitiative.set(initiative, items),
    setReceiptList: (initiative, listText) => receiptListsByInitiative.set(initiative, listText),
  };
}

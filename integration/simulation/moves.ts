import { consentEntry, identity, sensorEntry, takePhoto } from '../support/entries';
import { markOfSensor } from './ledger';

// Few names and serials, so that phones collide.
const NAMES = ['Bakery', 'Noodles', 'Tea', '떡집'];
const IDENTITIES = 10;

const anyShop = ({ random }, phone) => random.pick(phone.view.search({ query: '' }));
const anySensor = ({ random }, phone) =>
  random.pick(phone.view.search({ query: '' }).flatMap((id) => phone.view.sensorsOf(id)));

function saveSensor({ ledger }, phone, entry, opened) {
  const save = ledger.open(phone, entry.id, opened && markOfSensor(opened));
  save.mayOverwrite = ledger.saves.get(save.seen)?.mayOverwrite;
  const marked = { ...entry, panel: { ...entry.panel, heightMm: save.mark } };
  save.isSaved = phone.app.work.saveSensor(marked, opened?.basis ?? null).ok && !phone.isDead;
}

async function register(run, phone) {
  const photos = [await takePhoto(phone.app)];
  saveSensor(run, phone, sensorEntry(phone.app, anyShop(run, phone), run.random.below(IDENTITIES), photos));
}

async function edit(run, phone) {
  const opened = anySensor(run, phone);
  if (!opened) return;
  const change = run.random.pick([{}, identity(run.random.below(IDENTITIES)), { shopId: anyShop(run, phone) }]);
  const photos = run.random.below(3) ? opened.photos : [await takePhoto(phone.app)];
  saveSensor(run, phone, { ...opened, ...change, photos }, opened);
}

function remove(run, phone) {
  const sensor = anySensor(run, phone);
  if (sensor && phone.app.work.deleteSensor(sensor.id).ok) run.ledger.allow(phone, sensor.id, 'isGivenUp');
}

async function collectConsent(run, phone) {
  const entry = consentEntry(phone.app, anyShop(run, phone), await takePhoto(phone.app));
  const save = run.ledger.open(phone, entry.id);
  save.isSaved = phone.app.work.saveConsent({ ...entry, signerName: String(save.mark) }).ok && !phone.isDead;
}

const addShop = ({ random }, phone) => phone.addShop(random.pick(NAMES));
const rename = (run, phone) => phone.app.work.renameShop(anyShop(run, phone), run.random.pick(NAMES));

const WAYS_OUT = {
  name_conflict: 'adoptExistingShop',
  stale: 'overwrite',
  consent_conflict: 'overwrite',
  deleted: 'registerAsNew',
};

function settleFailure({ random, ledger }, phone) {
  const work = random.pick(phone.state.unsent.filter(({ failure }) => failure?.reason.match(/_|stale|deleted/)));
  if (!work) return;
  ledger.checkFailures([work]);
  const way = (random.below(3) && WAYS_OUT[work.failure.reason]) || 'discard';
  const { failures } = phone.app;
  if (way === 'overwrite') ledger.allow(phone, work.recordId, 'mayOverwrite');
  if (way === 'discard') [work, ...failures.dependents(work.id)].forEach((gone) => ledger.giveUp(phone, gone));
  const known = phone.state.unsent.map(({ recordId }) => recordId);
  failures[way](work.id);
  const renewed = phone.state.unsent.find(({ recordId }) => !known.includes(recordId));
  if (renewed && !phone.isDead) ledger.renew(phone, work.recordId, renewed.recordId);
}

/** What a person does with a phone. The more often one is listed, the likelier it is. */
export const MOVES = [
  ...[register, register, register, edit, edit, edit, edit, remove, collectConsent, addShop, rename],
  ...[settleFailure, settleFailure, settleFailure],
  (_, phone) => void phone.app.sync.now(),
  (_, phone) => void phone.app.sync.refresh(),
  ({ random }, phone) => phone.setOnline(random.below(3) > 0),
  (_, phone) => phone.kill(),
  ({ random }, phone) => (phone.writesLeft = random.below(8)),
  ({ random }, phone) => (phone.writesLeft = random.below(8)),
];

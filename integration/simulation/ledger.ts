import assert from 'node:assert/strict';

/** Each save carries a number that no other has, so that it can be told apart on the server and on a phone. */
export const markOfSensor = (sensor) => sensor.panel.heightMm;

function markOfWork({ change }) {
  if (change.kind === 'sensor') return markOfSensor(change.sensor);
  return change.kind === 'consent' ? Number(change.consent.signerName) : undefined;
}

/** What people did and what the server applied, kept apart from the code under test. */
export class Ledger {
  saves = new Map();
  private lastMark = 100;

  /** `seen` is the mark that the form was opened on. */
  open(phone, recordId, seen = undefined) {
    const save = { mark: ++this.lastMark, phone, recordId, seen, applied: 0, isSaved: false, isGivenUp: false };
    this.saves.set(save.mark, save);
    return save;
  }

  /** `over` is the mark that the server held until then. */
  applied(mark, over) {
    const save = this.saves.get(mark);
    assert.equal(++save.applied, 1, `Save ${mark} was applied twice`);
    let seen = save.seen;
    // An edit of unsent work stands for that work too.
    while (seen !== undefined && seen !== over) seen = this.saves.get(seen).seen;
    assert.ok(over === undefined || seen === over || save.mayOverwrite, `Save ${mark} overwrote ${over} unseen`);
  }

  /** A person deleted the record, or chose to overwrite it: that covers all that this phone has saved on it. */
  allow(phone, recordId, flag) {
    for (const save of this.saves.values()) if (save.phone === phone && save.recordId === recordId) save[flag] = true;
  }

  /** A person discarded this work. */
  giveUp(phone, work) {
    for (const save of this.saves.values())
      if (save.mark === markOfWork(work) && save.phone === phone) save.isGivenUp = true;
  }

  /** "Register as new" gave the record another id on this phone. */
  renew(phone, recordId, newId) {
    for (const save of this.saves.values())
      if (save.phone === phone && save.recordId === recordId) save.recordId = newId;
  }

  checkNothingLost() {
    const saves = [...this.saves.values()];
    const isAccountedFor = (save) =>
      save.applied > 0 ||
      save.isGivenUp ||
      save.phone.state.unsent.some((work) => markOfWork(work) === save.mark) ||
      saves.some(
        (later) =>
          later.mark > save.mark &&
          later.phone === save.phone &&
          later.recordId === save.recordId &&
          isAccountedFor(later),
      );
    for (const save of saves) assert.ok(!save.isSaved || isAccountedFor(save), `Save ${save.mark} was lost`);
  }

  checkFailures(unsent) {
    for (const work of unsent.filter(({ failure }) => failure)) {
      const { reason } = work.failure;
      assert.ok(!this.saves.get(markOfWork(work))?.applied, `Applied work is in conflict with itself: ${reason}`);
      assert.match(
        reason,
        /^(name_conflict|duplicate_\w+|stale|deleted|consent_conflict)$/,
        `Needless failure: ${reason}`,
      );
    }
  }
}

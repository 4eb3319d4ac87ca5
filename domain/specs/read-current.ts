import { FIGURE, readTenths } from '../figure';
import { type Reading, refuse, withinRange } from '../reading';
import { plateText, whyUnreadable, wordsOf } from './plate-text';
import { CURRENT_RANGE } from './ratings';

export type CurrentReason =
  | 'empty'
  | 'not_a_number'
  | 'too_precise'
  | 'out_of_range'
  | 'two_values'
  | 'wrong_unit'
  | 'leakage_rating'
  | 'breaking_capacity'
  | 'frame_size'
  | 'trip_above_frame';

// The curve letter only leads: "40C" on a plate is the reference temperature.
const RATING = new RegExp(`^(?:[bcd] ?)?(${FIGURE}) ?(?:at?)?$`);
const FRAME = `(${FIGURE}) ?af`;
const TRIP = `(${FIGURE}) ?at?`;
const FRAME_ALONE = new RegExp(`^${FRAME}$`);
const FRAME_THEN_TRIP = new RegExp(`^${FRAME} ?/? ?${TRIP}$`);
const TRIP_THEN_FRAME = new RegExp(`^${TRIP} ?/? ?${FRAME}$`);

function readAmperes(figure: string): Reading<number, CurrentReason> {
  const amperes = readTenths(figure);
  return amperes.ok ? withinRange(amperes.value, CURRENT_RANGE) : amperes;
}

function readTrip(trip: string, frame: string): Reading<number, CurrentReason> {
  const tripA = readTenths(trip);
  const frameA = readTenths(frame);
  if (!frameA.ok) return frameA;
  return tripA.ok && tripA.value > frameA.value ? refuse('trip_above_frame') : readAmperes(trip);
}

function whyNotCurrent(plate: string): CurrentReason {
  const words = /\d/.test(plate) ? wordsOf(plate) : [];
  if (words.includes('ma')) return 'leakage_rating';
  if (words.includes('ka')) return 'breaking_capacity';
  if (FRAME_ALONE.test(plate)) return 'frame_size';
  return whyUnreadable(plate, ['a', 'at', 'af', 'to']);
}

/** Reads a rated current as typed or as printed on a breaker, such as `C32` or `50AF/30AT`. */
export function readCurrent(text: string): Reading<number, CurrentReason> {
  const plate = plateText(text);
  if (plate === '') return refuse('empty');
  const rating = RATING.exec(plate);
  if (rating) return readAmperes(rating[1]!);
  const frameFirst = FRAME_THEN_TRIP.exec(plate);
  if (frameFirst) return readTrip(frameFirst[2]!, frameFirst[1]!);
  const tripFirst = TRIP_THEN_FRAME.exec(plate);
  if (tripFirst) return readTrip(tripFirst[1]!, tripFirst[2]!);
  return refuse(whyNotCurrent(plate));
}

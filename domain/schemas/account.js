import { LANGUAGES } from '../product.js';
import { readPhone, readPlate, readSizeCm } from '../typed.js';
import { flag, integer, line, oneOf, record, text, typed } from './fields.js';

export const profileSchema = record({
  displayName: line(60).min(1, 'required').required(),
  phone: typed(readPhone, text(20)).required(),
  language: oneOf(LANGUAGES),
});

export const profileChangeSchema = profileSchema.partial();

export const lengthCm = () => typed(readSizeCm, integer(100, 2500));
export const heightCm = () => typed(readSizeCm, integer(50, 600));

export const vehicleSchema = record({
  plate: typed(readPlate, text(12)).required(),
  lengthCm: lengthCm().required(),
  heightCm: heightCm().required(),
  isEv: flag(),
});

export const vehicleChangeSchema = vehicleSchema.partial();

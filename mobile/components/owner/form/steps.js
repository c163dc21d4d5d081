import AboutStep from './AboutStep';
import HoursStep from './HoursStep';
import PhotosStep from './PhotosStep';
import PlaceStep from './PlaceStep';
import PreviewStep from './PreviewStep';
import PriceStep from './PriceStep';

export const STEPS = [
  {
    name: 'place',
    icon: 'map-marker-outline',
    Body: PlaceStep,
    fields: ['address', 'location', 'marketplaceId'],
  },
  {
    name: 'about',
    icon: 'text-box-outline',
    Body: AboutStep,
    fields: ['title', 'maxLengthCm', 'maxHeightCm', 'hasCharger', 'rules', 'accessNote'],
  },
  {
    name: 'hours',
    icon: 'clock-outline',
    Body: HoursStep,
    fields: ['windows', 'openPeriods', 'blockedDates'],
  },
  {
    name: 'price',
    icon: 'cash',
    Body: PriceStep,
    fields: ['priceOrePerHour', 'instantBook', 'cancellationHours'],
  },
  { name: 'photos', icon: 'camera-outline', Body: PhotosStep, fields: ['photos'] },
  { name: 'preview', icon: 'eye-outline', Body: PreviewStep, fields: [] },
];

/** The first step that holds any of these fields. */
export const stepWith = (names) =>
  STEPS.find(({ fields }) => fields.some((field) => names.includes(field)));

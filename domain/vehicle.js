export const VEHICLE_PRESETS = {
  small: { lengthCm: 410, heightCm: 155 },
  estate: { lengthCm: 480, heightCm: 155 },
  suv: { lengthCm: 480, heightCm: 175 },
  van: { lengthCm: 530, heightCm: 200 },
};

const DIMENSIONS = [
  { code: 'vehicle_too_long', size: 'lengthCm', limit: 'maxLengthCm' },
  { code: 'vehicle_too_high', size: 'heightCm', limit: 'maxHeightCm' },
];

/** Why a vehicle does not fit a space, as `{code, sizeCm, limitCm}`; null when it fits. */
export function vehicleMisfit(vehicle, space) {
  const exceeded = DIMENSIONS.find(
    ({ size, limit }) => space[limit] != null && vehicle[size] > space[limit],
  );
  if (!exceeded) return null;
  return { code: exceeded.code, sizeCm: vehicle[exceeded.size], limitCm: space[exceeded.limit] };
}

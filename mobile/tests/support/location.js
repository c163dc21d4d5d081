// Stands in for expo-location. Permission is denied until a test gives `device` a position.
export const device = { position: null };
export const Accuracy = { Balanced: 3 };

const permission = async () => ({ status: device.position ? 'granted' : 'denied' });
export const getForegroundPermissionsAsync = permission;
export const requestForegroundPermissionsAsync = permission;

export async function getCurrentPositionAsync() {
  const { lat, lon } = await device.position;
  return { coords: { latitude: lat, longitude: lon } };
}

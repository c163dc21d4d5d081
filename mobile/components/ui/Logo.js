import { Image } from 'expo-image';

export default function Logo({ size = 36 }) {
  return (
    <Image
      alt=""
      accessibilityLabel=""
      aria-hidden
      source={require('../../assets/logo.png')}
      style={{ width: size, height: size }}
    />
  );
}

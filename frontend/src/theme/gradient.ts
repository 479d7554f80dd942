import { Platform, type ViewStyle } from 'react-native';

const PROPERTY = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

/** A top-to-bottom gradient as a view's own background, which in a list saves a view per row. */
export function gradient(...stops: string[]): ViewStyle {
  return { [PROPERTY]: `linear-gradient(${stops.join(', ')})` };
}

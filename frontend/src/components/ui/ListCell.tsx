/** Holds one row of a FlashList. A phone's screen reader goes by position, so a plain view does. */
export { View as ListCell } from 'react-native';

import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const GENERIC_ICON = 'gift';

/** Returns `iconName` from the feed if the icon font has it, otherwise a generic icon. */
export function getPrizeIcon(iconName) {
  // The font has an icon named "null", which a missing name must not select.
  return iconName && Number.isInteger(glyphMap[iconName]) ? iconName : GENERIC_ICON;
}

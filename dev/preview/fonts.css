@font-face {
  font-family: Manrope-Regular;
  src: url('@kantari/core/fonts/Manrope-Regular.ttf');
}

@font-face {
  font-family: Manrope-Medium;
  src: url('@kantari/core/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope-SemiBold;
  src: url('@kantari/core/fonts/Manrope-SemiBold.ttf');
}

@font-face {
  font-family: Manrope-Bold;
  src: url('@kantari/core/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Each family is named after its file, as on Android and iOS. */
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
  font-weight: 100 900;
}

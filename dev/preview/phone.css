@import '../../global.css';

@font-face {
  font-family: 'Fraunces-Bold';
  src: url('../../assets/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: 'Fraunces-ExtraBold';
  src: url('../../assets/fonts/Fraunces-ExtraBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../../assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
/* Phones have no scrollbar gutter, focus ring on fields or grid-fitted glyphs. */
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}
input:focus {
  outline: none;
}
/* iOS ends a placeholder that does not fit with an ellipsis. */
input {
  text-overflow: ellipsis;
}

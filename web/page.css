@font-face {
  font-family: 'Roboto-Regular';
  src: url('../src/assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: 'Roboto-Medium';
  src: url('../src/assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: 'Roboto-SemiBold';
  src: url('../src/assets/fonts/Roboto-SemiBold.ttf');
}

@font-face {
  font-family: 'Roboto-Bold';
  src: url('../src/assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: 'RobotoMono-Medium';
  src: url('../src/assets/fonts/RobotoMono-Medium.ttf');
}

@font-face {
  font-family: 'MaterialIcons-Regular';
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#root:not(:empty) {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #f8fafc;
  color: #0f172a;
  font-family: 'Roboto-Regular', sans-serif;
}

#root {
  display: flex;
}

/* Otherwise each navigation restyles every covered screen. Scroll positions are kept. */
[aria-hidden='true'] [data-screen] {
  content-visibility: hidden;
}

#https-required {
  padding: 48px 24px;
  text-align: center;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #0f172a;
    color: #f8fafc;
  }
}

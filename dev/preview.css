@font-face {
  font-family: PretendardStd-Regular;
  src: url('../src/assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: PretendardStd-Medium;
  src: url('../src/assets/fonts/PretendardStd-Medium.otf');
}
@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('../src/assets/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: PretendardStd-Bold;
  src: url('../src/assets/fonts/PretendardStd-Bold.otf');
}

html {
  height: 100%;
  color-scheme: light dark;
  text-rendering: geometricPrecision;
}
body {
  height: 100%;
  margin: 0;
  overflow: clip;
}
#app {
  display: flex;
  height: 100%;
}
#dev-panel {
  display: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

[tabindex='-1']:focus {
  outline: none;
}

/* react-native-web draws the thumb of an enabled Switch teal; phones use thumbColor. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

@media (min-width: 600px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 24px;
    overflow: hidden;
    background: light-dark(#c9ced9, #05060a);
  }

  /* The body is the phone frame. Its transform confines the fixed-position Modal. */
  body {
    flex: none;
    width: 390px;
    height: min(844px, 100%);
    border-radius: 28px;
    box-shadow: 0 0 0 1px #8884;
    transform: translateZ(0);
  }

  #dev-panel {
    display: block;
    flex: 0 1 400px;
    min-width: 0;
    height: min(844px, 100%);
    overflow-y: auto;
    font:
      14px/1.4 PretendardStd-Regular,
      sans-serif;
  }
}

#dev-panel section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: light-dark(#fff, #181b23);
}
#dev-panel h2 {
  margin: 0 0 8px;
  font:
    15px PretendardStd-Bold,
    sans-serif;
}
#dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}
#dev-panel select,
#dev-panel input,
#dev-panel button {
  max-width: 60%;
  font: inherit;
}
#dev-panel button {
  margin: 4px 6px 0 0;
}
#dev-panel p {
  margin: 8px 0 0;
}

@font-face {
  font-family: Outfit-Regular;
  src: url(/fonts/Outfit-Regular.ttf);
}
@font-face {
  font-family: Outfit-Medium;
  src: url(/fonts/Outfit-Medium.ttf);
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url(/fonts/Outfit-SemiBold.ttf);
}
@font-face {
  font-family: Outfit-Bold;
  src: url(/fonts/Outfit-Bold.ttf);
}
@font-face {
  font-family: Outfit-ExtraBold;
  src: url(/fonts/Outfit-ExtraBold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/icons/MaterialDesignIcons.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}
#root * {
  scrollbar-width: none;
}

.wide {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #23262b;
  color: #fff;
  font:
    14px Outfit-Regular,
    sans-serif;
}
.wide iframe {
  width: 390px;
  height: min(844px, 100vh - 64px);
  padding: 0;
  border: 10px solid #000;
  border-radius: 32px;
}
#panel {
  width: 320px;
  max-height: calc(100vh - 44px);
  overflow-y: auto;
}
#panel h1 {
  margin: 0;
  font: 24px Outfit-Bold;
}
#panel h2 {
  margin: 18px 0 6px;
  color: #a0aab5;
  font: 12px Outfit-SemiBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}
#panel p {
  min-height: 36px;
  margin: 4px 0 0;
  color: #fc0;
}
#panel button,
#panel select,
#panel input {
  margin: 0 6px 6px 0;
  padding: 7px 11px;
  border: 1px solid #4a4f57;
  border-radius: 8px;
  background: #30343a;
  color: inherit;
  font: inherit;
  color-scheme: dark;
  cursor: pointer;
}
#panel button:hover {
  border-color: #fc0;
}

/* The web stack hides a covered screen with display: none, which would reset its scroll position. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

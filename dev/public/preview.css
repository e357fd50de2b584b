:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #f8f3ea;
  color: #1e1a2e;
  -webkit-font-smoothing: antialiased;
}

/* A phone's scroll indicators take no layout width. */
* {
  scrollbar-width: none;
}

#root {
  display: flex;
}

#root:empty::before {
  content: 'Loading the preview…';
  margin: auto;
  font:
    15px system-ui,
    sans-serif;
}

/* react-native-web gives a Modal z-index 9999; banners stay above it. */
#system-ui {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  pointer-events: none;
}

/*
 * A page cannot set env(safe-area-inset-*), so inside the frame this overrides the padding of
 * the element from which react-native-safe-area-context reads the insets.
 */
.framed > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

.frame-layout,
.startup-error {
  font:
    15px/1.5 system-ui,
    sans-serif;
}

:is(.frame-layout, .startup-error) h1 {
  margin: 0;
  font:
    32px/1.2 Georgia,
    serif;
}

:is(.frame-layout, .startup-error) a {
  display: block;
  padding: 11px 0;
  border-top: 1px solid #8884;
  color: light-dark(#8a410b, #f3c877);
  font-weight: 500;
  text-decoration: none;
}

:is(.frame-layout, .startup-error) a:hover {
  text-decoration: underline;
}

.frame-layout {
  display: flex;
  gap: 64px;
  align-items: center;
  justify-content: center;
  height: 100%;
  background: light-dark(#e9e2d4, #1a1b2e);
}

.frame-layout nav {
  width: 270px;
}

.frame-layout h2 {
  margin: 32px 0 8px;
  font-size: 13px;
  font-weight: 600;
}

.phone {
  position: relative;
  width: 390px;
  height: min(844px, 100vh - 44px);
  overflow: hidden;
  border: 10px solid #08080f;
  border-radius: 56px;
  background: #08080f;
  box-shadow:
    0 0 0 1.5px #55536a,
    0 24px 60px #0005;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  border-radius: 16px;
  translate: -50%;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 108px;
  height: 30px;
  background: #08080f;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: currentColor;
}

.startup-error {
  padding: 96px 24px;
}

.startup-error pre {
  padding: 16px;
  border-radius: 14px;
  background: #8882;
  font-size: 13px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #0d0e20;
    color: #f5f0e6;
  }
}

@media (max-width: 820px) {
  .frame-layout nav {
    display: none;
  }
}

@media (max-width: 500px) {
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
}

/* react-native-web ignores thumbColor while a Switch is on; phones apply it in both states. */
div:has(+ input[role='switch']) {
  background-color: #fffdf9 !important;
}

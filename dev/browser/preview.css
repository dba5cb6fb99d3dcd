/* react-native-safe-area-context measures the padding of this element: an iPhone SE, or an iPhone 14. */
div[style*='safe-area-inset'] {
  padding: 20px 0 0 !important;
}

@media (min-height: 700px) {
  div[style*='safe-area-inset'] {
    padding: 47px 0 34px !important;
  }
}

/* A browser scrolls a sheet's hidden overflow to reveal a focused input; a phone does not. */
div[style*='overflow: hidden'] {
  overflow: clip !important;
}

* {
  scrollbar-width: none;
}

[class^='preview-'] {
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: #1c1c1c;
}

.preview-desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #e9ecea;
}

.preview-desktop iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #1c1c1c;
  border-radius: 44px;
  background: white;
}

.preview-panel {
  width: 320px;
  max-height: 100vh;
  overflow-y: auto;
  padding: 24px 0;
}

.preview-panel h1 {
  font-size: 22px;
  font-weight: 700;
}

.preview-panel h2 {
  margin: 20px 0 6px;
  font-weight: 700;
}

.preview-panel p {
  color: #565656;
}

.preview-panel article {
  display: grid;
  margin-bottom: 6px;
  border-radius: 12px;
  background: white;
  padding: 10px 12px;
}

.preview-panel code {
  color: #06675a;
  user-select: all;
}

.preview-panel label {
  display: flex;
  min-height: 32px;
  align-items: center;
  justify-content: space-between;
  accent-color: #087f6b;
}

.preview-panel select,
.preview-date {
  border-radius: 8px;
  background: #f9f9f9;
  padding: 4px 8px;
}

.preview-date {
  min-height: 44px;
}

.preview-banner,
.preview-scanner {
  position: fixed;
  z-index: 1000;
  border-radius: 16px;
  background: white;
  box-shadow: 0 4px 24px #0004;
}

.preview-banner {
  white-space: pre-line;
  inset: 8px 8px auto;
  padding: 10px 44px 10px 14px;
  overflow-wrap: anywhere;
}

.preview-banner h2,
.preview-scanner h2 {
  font-size: 12px;
  font-weight: 600;
  color: #565656;
}

.preview-banner button {
  position: absolute;
  inset: 0 0 auto auto;
  width: 44px;
  height: 44px;
  font-size: 20px;
}

.preview-scanner {
  inset: 22% 40px auto;
  display: flex;
  max-height: 40%;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
}

.preview-scanner div {
  display: grid;
  gap: 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.preview-scanner form {
  display: flex;
  gap: 4px;
}

.preview-scanner button,
.preview-scanner input {
  border-radius: 8px;
  background: #e0f4ee;
  padding: 6px 10px;
  text-align: left;
}

.preview-scanner input {
  flex: 1;
  min-width: 0;
  background: #f3f3f3;
}

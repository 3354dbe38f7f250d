:root {
  color-scheme: light dark;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
body {
  margin: 0;
  background: light-dark(#ddd6cb, #2d2823);
  color: light-dark(#1e1a16, #f6f1e9);
}
main {
  display: flex;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 40px;
}
iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 44px;
  box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
}
aside {
  width: 300px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
h1 {
  margin: 0;
  font-size: 20px;
  font-weight: 700;
}
h2 {
  margin: 18px 0 4px;
  font-weight: 700;
}
p {
  margin: 4px 0;
}
label {
  display: flex;
  min-height: 30px;
  align-items: center;
  justify-content: space-between;
}
select,
input[type='number'] {
  border-radius: 6px;
  width: 170px;
  padding: 3px 6px;
  font: inherit;
}
output {
  display: block;
  margin-top: 6px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

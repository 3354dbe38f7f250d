/* The fonts and color variables come from phone.css, which index.html always loads. */
:root {
  color-scheme: light dark;
  accent-color: rgb(var(--color-primary));
  font:
    13px/1.45 PlusJakartaSans-Regular,
    sans-serif;
}
body {
  margin: 0;
  background: rgb(var(--color-border));
  color: rgb(var(--color-text));
}
main {
  display: flex;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 0 24px;
}
.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 8px solid #000;
  border-radius: 52px;
  box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
}
/* The camera cutout, inside the top safe area. */
.phone::after {
  content: '';
  position: absolute;
  top: 10px;
  left: calc(50% - 52px);
  width: 104px;
  height: 30px;
  border-radius: 15px;
  background: #000;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
}
aside {
  display: grid;
  flex: 0 1 600px;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 12px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
header {
  grid-column: 1 / -1;
}
section {
  border-radius: 20px;
  padding: 14px 16px;
  background: rgb(var(--color-background));
}
h1 {
  font: 28px Fraunces-ExtraBold;
}
h2 {
  margin-bottom: 6px;
  font: 16px Fraunces-Bold;
}
p {
  margin: 4px 0;
}
label {
  display: flex;
  min-height: 34px;
  align-items: center;
  justify-content: space-between;
}
select,
input[type='number'] {
  width: 124px;
  height: 28px;
  border: 1px solid rgb(var(--color-border));
  border-radius: 8px;
  padding: 0 6px;
  background: rgb(var(--color-surface));
}
input[type='checkbox'] {
  width: 16px;
  height: 16px;
}
aside input:focus-visible {
  outline: 2px solid rgb(var(--color-primary));
}
output {
  display: block;
  margin-top: 6px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

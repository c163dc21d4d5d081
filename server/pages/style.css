:root {
  --brand: #512da8;
  --wordmark: #2f276a;
  --panel: #f7f6fa;
  --secondary: #666;
  --error: #b71c1c;
  color-scheme: light;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  padding: 0 16px 32px;
  min-height: 100vh;
  background: linear-gradient(#512da84d, #512da800 240px) no-repeat var(--panel);
  color: #333;
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main {
  max-width: 440px;
  margin: 0 auto;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 16px 4px;
}
header a {
  margin-left: auto;
  padding: 12px 4px;
  color: var(--wordmark);
}
.logo {
  display: grid;
  flex: none;
  width: 36px;
  border-radius: 50%;
  background: var(--brand);
}
.wordmark {
  color: var(--wordmark);
  font-size: 1.375rem;
  font-weight: 600;
}
main {
  padding: 24px 20px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 2px 8px #00000014;
}
h1 {
  margin: 0 0 16px;
  color: #222;
  font-size: 1.1875rem;
  font-weight: 600;
}
h2 {
  margin: 0;
  color: var(--secondary);
  font-size: 0.8125rem;
  text-transform: uppercase;
}
a {
  color: var(--brand);
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}
.caption,
.field-error {
  margin: 4px 0 0;
  color: var(--secondary);
  font-size: 0.8125rem;
}
.field-error {
  color: var(--error);
}
.field {
  margin-bottom: 12px;
}
label {
  display: block;
  margin-bottom: 4px;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 20px;
  border: 0;
  border-radius: 999px;
  background: #f0f0f4;
  color: #222;
  font: inherit;
  font-size: 1rem;
}
input[aria-invalid] {
  box-shadow: inset 0 0 0 1px var(--error);
}
.button {
  display: block;
  width: 100%;
  min-height: 49px;
  margin-top: 12px;
  padding: 12px 20px;
  border: 1px solid var(--brand);
  border-radius: 25px;
  background: var(--brand);
  box-shadow: 0 2px 4px #0003;
  color: #fff;
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: #fff;
  box-shadow: none;
  color: var(--brand);
}
.button:active,
.link:active {
  opacity: 0.7;
}
.link {
  display: block;
  margin-top: 4px;
  padding: 12px;
  text-align: center;
}
.panel,
.error {
  margin: 0 0 16px;
  padding: 16px;
  border-radius: 16px;
  background: var(--panel);
}
.error {
  background: #ffebee;
  color: var(--error);
}

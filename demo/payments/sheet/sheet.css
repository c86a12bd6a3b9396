* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: #fff;
  color: #1c1c1e;
  font:
    15px/1.35 system-ui,
    sans-serif;
}
main {
  max-width: 520px;
  margin: auto;
  padding: 4px;
}
h1 {
  margin: 0 0 10px;
  color: #66666e;
  font-size: 12px;
  font-weight: 600;
  text-align: center;
}
button,
input {
  min-height: 48px;
  font: inherit;
}
button {
  border: 0;
  color: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.7;
}
[role="tablist"] {
  display: flex;
  padding: 4px;
  border-radius: 16px;
  background: #f4f4f5;
}
[role="tab"] {
  flex: 1;
  min-height: 44px;
  border-radius: 12px;
  background: none;
}
[aria-selected="true"] {
  background: #fff;
  box-shadow: 0 2px 8px #0000001a;
}
fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px 12px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}
.wide {
  grid-column: 1 / -1;
}
label {
  font-size: 14px;
  font-weight: 600;
}
::placeholder {
  color: #66666e;
}
input {
  width: 100%;
  margin-top: 4px;
  padding: 0 12px;
  border: 1px solid #8a8a93;
  border-radius: 12px;
  font-size: 16px;
  font-weight: 400;
}
[aria-invalid="true"] {
  border: 2px solid #b91c1c;
}
.hint {
  margin: 0;
  color: #66666e;
  font-size: 12px;
}
#problem {
  display: block;
  margin: 4px 0 0;
  color: #b91c1c;
  font-size: 14px;
  font-weight: 600;
}
#problem.unsure {
  color: #b45309;
}
#bank-prompt {
  text-align: center;
}
h2 {
  margin: 24px 0 0;
  outline: 0;
  font-size: 18px;
}
#outcome {
  font-weight: 600;
  text-align: center;
}
[type="submit"],
#bank-prompt button,
#reload {
  width: 100%;
  min-height: 54px;
  margin-top: 8px;
  border-radius: 20px;
  background: #fa6205;
  font-size: 16px;
}
#bank-prompt [value="deny"] {
  background: #f4f4f5;
}

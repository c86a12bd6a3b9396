/* Unlike the app on purpose: the driver should see that they are on the partner's site. */
body {
  margin: 0;
  color: #10233f;
  font:
    16px/1.45 system-ui,
    sans-serif;
}
header {
  display: flex;
  justify-content: space-between;
  padding: 16px 20px;
  background: #10233f;
  color: #fff;
}
main {
  max-width: 420px;
  margin: auto;
  padding: 12px 20px 32px;
}
h1 {
  font-size: 24px;
  line-height: 1.2;
}
form,
label {
  display: grid;
  gap: 6px;
}
form {
  gap: 12px;
}
label {
  font-weight: 600;
}
input,
button {
  min-width: 0;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #64748b;
  border-radius: 6px;
  background: #fff;
  color: inherit;
  font: inherit;
}
input {
  font-weight: 400;
}
button {
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
[value="allow"] {
  border: 0;
  background: #1d4ed8;
  color: #fff;
}
[role="alert"] {
  margin: 0;
  color: #b91c1c;
  font-weight: 600;
}
.hint {
  color: #475569;
  font-size: 14px;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: #334155;
  color: #f1f5f9;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 8px solid #020617;
  border-radius: 52px;
}
aside {
  box-sizing: border-box;
  width: 320px;
  max-height: min(860px, 100dvh - 32px);
  padding: 4px 20px 20px;
  overflow: auto;
  border-radius: 20px;
  background: #0f172a;
}
h2 {
  margin: 18px 0 8px;
  color: #9cabc0;
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
section > div {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
section p,
label {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}
button,
select {
  padding: 7px 11px;
  border: 0;
  border-radius: 8px;
  background: #283548;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:hover {
  background: #4f46e5;
}

@media (max-width: 799px) {
  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  aside {
    display: none;
  }
}

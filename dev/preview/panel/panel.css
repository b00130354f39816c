body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: #d6dae5;
  color: #111827;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
#phone {
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 10px solid #0b1320;
  border-radius: 32px;
}
#panel {
  overflow-y: auto;
  width: 340px;
  max-height: calc(100dvh - 28px);
}
section {
  display: grid;
  gap: 6px;
  margin-bottom: 10px;
  padding: 14px;
  border-radius: 16px;
  background: #fff;
}
.mailbox {
  overflow-y: auto;
  max-height: 170px;
}
h2 {
  margin: 0;
  color: #5f6776;
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
p {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
label,
.buttons {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}
button,
select {
  padding: 6px 10px;
  border: 1px solid #d6dae5;
  border-radius: 8px;
  background: #f5f6fa;
  color: #152d5e;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

@media (max-width: 820px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
  #panel {
    display: none;
  }
}

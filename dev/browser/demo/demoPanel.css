#demo-panel {
  position: relative;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  height: 36px;
  padding: 0 12px;
  background: #0f172a;
  color: #f8fafc;
  color-scheme: dark;
  font: 13px system-ui, sans-serif;
  white-space: nowrap;
}

#demo-panel + #root {
  height: calc(100% - 36px);
}

#demo-panel summary {
  cursor: pointer;
}

#demo-panel ul {
  position: absolute;
  top: 100%;
  left: 0;
  margin: 0;
  padding: 4px 12px 12px;
  background: #0f172a;
  line-height: 24px;
  list-style: none;
}

#demo-panel output {
  color: #fde68a;
  font-weight: bold;
}

.notification-banner {
  position: fixed;
  z-index: 1000000;
  top: 8px;
  right: 8px;
  left: 8px;
  max-width: 342px;
  margin: auto;
  padding: 12px 16px;
  border-radius: 18px;
  background: #2a303b;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  color: #f2f4f7;
  font: 14px/19px system-ui;
  white-space: pre-line;
  cursor: pointer;
}

.notification-banner::before {
  display: block;
  font-weight: 600;
  content: attr(data-title);
}

.notification-banner::after {
  content: attr(data-body);
}

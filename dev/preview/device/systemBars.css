/* The blend mode draws the bars dark over a light screen and light over a dark one. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 1;
  color: #ececec;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: calc(var(--inset-top) * 0.57 - 10px) 28px auto 36px;
  display: flex;
  align-items: center;
  gap: 6px;
  font: 600 16px/20px Inter;
}

time {
  flex: 1;
}

.icon {
  height: 15px;
  fill: currentColor;
}

.home-indicator {
  inset: auto calc(50% - 67px) calc(var(--inset-bottom) - 13px);
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

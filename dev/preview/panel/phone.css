.caption {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
}

.frame-slot {
  position: relative;
}

.frame {
  position: absolute;
  border-radius: 51px;
  background: #15171a;
  box-shadow:
    inset 0 0 0 2px #454a52,
    0 16px 40px #0003;
  transform-origin: 0 0;
}

.screen {
  position: relative;
  overflow: hidden;
  border-radius: 40px;
  background: var(--card);
  font-size: 15px;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }

  .entry {
    padding: 12px 14px;
    border-radius: 20px;
  }
}

.launch-screen,
.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
}

.launch-screen {
  background: var(--card);

  img {
    width: 88px;
  }
}

.lock-screen {
  gap: 20px;
  padding: 64px 12px 36px;
  background: linear-gradient(160deg, #1d6b4c, #123c4a 55%, #141c33);
  color: #fff;

  time {
    font-size: 76px;
    font-weight: 600;
    letter-spacing: -2px;
  }

  .entries {
    flex: 1;
    align-self: stretch;
    max-height: none;
  }
}

.app-icon {
  display: grid;
  justify-items: center;
  gap: 8px;
  font-weight: 500;

  img {
    width: 60px;
  }
}

.banner {
  position: absolute;
  inset: 48px 10px auto;
  filter: drop-shadow(0 6px 16px #0005);
  animation: banner 5s both;
}

@keyframes banner {
  0%,
  100% {
    translate: 0 -240px;
  }

  7%,
  93% {
    translate: 0;
  }
}

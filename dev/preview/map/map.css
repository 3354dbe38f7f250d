.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.map-pin,
.map-user-position {
  position: absolute;
  translate: -50% -50%;
  border-radius: 50%;
}
.map-pin {
  display: flex;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
.map-pin img {
  max-width: none;
  pointer-events: none;
}
.map-user-position {
  z-index: 10;
  box-sizing: border-box;
  width: 20px;
  height: 20px;
  border: 3px solid #fff;
  background: #2f7cf6;
  box-shadow: 0 0 0 8px #2f7cf62e;
  pointer-events: none;
}

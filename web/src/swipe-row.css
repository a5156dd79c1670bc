.swipe-row {
  display: grid;
  grid-template-columns: 100% max-content;
  overflow-x: auto;
  overscroll-behavior-x: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.swipe-row > div {
  display: grid;
  grid-template-columns: 100%;
  scroll-snap-align: end;
}

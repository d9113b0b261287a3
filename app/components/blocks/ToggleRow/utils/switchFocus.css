/* A switch's input is invisible, so the track shows its focus. */
:has(> input[role='switch']:focus-visible) { outline: auto; outline-offset: 3px; border-radius: 10px; }

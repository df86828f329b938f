body {
  background: #8b9693;
}

/* The app at the width of a large phone. */
#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}

/* A phone's inputs have no focus ring, and a multiline one grows with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

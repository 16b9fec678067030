/* As on a phone, a multi-line field grows with its text and a switch's thumb stays light. */
textarea {
  field-sizing: content;
}

div:has(+ input[role="switch"]) {
  background-color: white !important;
}

/* A field's box shows its focus, and a phone draws no outline inside it. */
input,
textarea {
  outline: none;
}

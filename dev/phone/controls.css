/* As on a phone, a multi-line field grows with its text and a switch's thumb stays light. */
textarea {
  field-sizing: content;
}

div:has(+ input[role="switch"]) {
  background-color: white !important;
}

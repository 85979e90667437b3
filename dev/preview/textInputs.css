/* A phone's multiline input grows with its text. A textarea does so only with this rule. */
textarea {
  field-sizing: content;
}

/*
 * On a phone, a screen keeps its layout while another covers it. In a browser the router collapses
 * it, so its lists would lose their scroll position and fetch every page.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

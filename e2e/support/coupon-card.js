/** The card of the coupon with this title: the smallest box that holds it and its brands. */
export const couponCard = (page, title) =>
  page
    .locator("div")
    .filter({ has: page.getByText(title, { exact: true }), hasText: "All group stores" })
    .filter({ visible: true })
    .last();

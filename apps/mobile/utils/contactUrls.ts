/** The address is encoded, so that a `?` or `&` in it cannot add recipients or text. */
export function buildMailUrl(email: string, subject: string): string {
  const recipient = email.split("@").map(encodeURIComponent).join("@");
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}`;
}

/** Omits the national prefix of "+44 (0)1224 …", and an extension, which cannot be dialled. */
export function buildPhoneUrl(phone: string): string {
  const number = phone.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/(ext|x|#).*$/i, "");
  return `tel:${number.replace(/[^+\d]/g, "")}`;
}

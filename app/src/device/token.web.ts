// The website's token is in an HttpOnly cookie, where no script can read it.

export const readToken = () => null;

export async function keepToken() {}

export const cookiePolicy = 'same-origin';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

export const escapeXml = (text: string) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

export const identificationErrors = {
  comment_too_long: {
    status: 400,
    en: 'A comment may have at most 1000 characters.',
    da: 'En kommentar må højst have 1000 tegn.',
  },
  own_suggestion: {
    status: 403,
    en: 'You cannot suggest a species for your own find. Edit it instead.',
    da: 'Du kan ikke foreslå en art til dit eget fund. Rediger det i stedet.',
  },
  suggestions_closed: {
    status: 409,
    en: 'This find takes no suggestions. Write a comment instead.',
    da: 'Der kan ikke gives forslag til dette fund. Skriv en kommentar i stedet.',
  },
  too_many_comments: {
    status: 409,
    en: 'You can write at most 100 comments on one find.',
    da: 'Du kan højst skrive 100 kommentarer til ét fund.',
  },
};

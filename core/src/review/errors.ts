export const reviewErrors = {
  reason_required: { status: 400, en: 'Give a reason for rejecting.', da: 'Skriv en begrundelse for afvisningen.' },
  too_many_finds: { status: 400, en: 'Choose at most 200 finds at a time.', da: 'Vælg højst 200 fund ad gangen.' },
  own_find_review: {
    status: 403,
    en: 'Nobody reviews their own find.',
    da: 'Man kan ikke kvalitetssikre sit eget fund.',
  },
  approval_needs_species: {
    status: 400,
    en: 'A find needs a species before it can be approved.',
    da: 'Et fund skal have en art, før det kan godkendes.',
  },
  nothing_to_undo: {
    status: 409,
    en: 'The latest change to this find is not a decision of yours.',
    da: 'Den seneste ændring af fundet er ikke en afgørelse fra dig.',
  },
};

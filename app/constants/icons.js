export const MODE_ICONS = {
  nearMe: 'navigate',
  home: 'home',
  trip: 'airplane',
};

export const KIND_ICONS = {
  rider: 'person-outline',
  school: 'school-outline',
  shop: 'storefront-outline',
};

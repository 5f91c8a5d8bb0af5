@font-face {
  font-family: "Outfit-Medium";
  src: url("/assets/assets/fonts/Outfit-Medium.ttf");
}

@font-face {
  font-family: "Outfit-SemiBold";
  src: url("/assets/assets/fonts/Outfit-SemiBold.ttf");
}

@font-face {
  font-family: "MaterialDesignIcons";
  src: url("/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

/* react-native-web's system font stack starts with -apple-system. Android's system font is Roboto. */
@font-face {
  font-family: "-apple-system";
  font-weight: 400;
  src: local("Roboto-Regular");
}

@font-face {
  font-family: "-apple-system";
  font-weight: 500;
  src: local("Roboto-Medium");
}

@font-face {
  font-family: "-apple-system";
  font-weight: 700;
  src: local("Roboto-Bold");
}

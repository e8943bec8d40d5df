import words from "../../strings/account";

export default [
  {
    name: "Welcome",
    path: "welcome",
    needs: "nobody",
    load: () => require("./WelcomeScreen").default,
  },
  {
    name: "SignIn",
    path: "sign-in",
    needs: "nobody",
    load: () => require("./SignInScreen").default,
  },
  {
    name: "SignUp",
    path: "sign-up",
    needs: "nobody",
    load: () => require("./SignUpScreen").default,
  },
  { name: "MailCode", path: "link", load: () => require("./MailCodeScreen").default },
  {
    name: "Password",
    path: "password",
    needs: "account",
    title: words.password,
    load: () => require("./PasswordScreen").default,
  },
];

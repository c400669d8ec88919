export type AuthRoutes = {
  SignIn: undefined;
  CodeEntry: { email: string };
};

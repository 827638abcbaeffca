export default {
  name: "dashboard",
  routes: [
    {
      method: "GET",
      path: "/dashboard",
      summary: "Everything that Home shows, in one round trip",
      handle: (context) =>
        Object.assign(
          {},
          ...context.service.modules.map(({ dashboard }) =>
            dashboard?.(context),
          ),
        ),
    },
  ],
};

import * as v from "valibot";
import { dashboardShape } from "../../src/rules/home.js";

const previewOf = (record) =>
  v.object({ items: v.array(record), total: v.number() });

export default {
  name: "dashboard",
  routes: [
    {
      method: "GET",
      path: "/dashboard",
      summary: "Everything that Home shows, in one round trip",
      reply: dashboardShape(previewOf),
      handle: (context) =>
        Object.assign(
          { date: context.today },
          ...context.service.modules.map(({ dashboard }) =>
            dashboard?.(context),
          ),
        ),
    },
  ],
};

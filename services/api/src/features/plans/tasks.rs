use chrono::TimeDelta;
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{mail::compose_order_mail, queries, rules, types::PlanOrderStatus};
use crate::{
    features::{
        companies,
        notifications::{NotificationEvent, create_notifications},
    },
    tasks::{Schedule, get_state, schedule_task},
};

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    let options = options.define_job::<SendPlanOrderMail>();
    schedule_task::<SendPlanExpiryReminders>(options, Schedule::Hourly { minute: 25 })
}

#[derive(Serialize, Deserialize)]
pub enum OrderMailRecipient {
    BillingEmail,
    /// The admin who placed the order. They get no second mail if theirs is the billing address.
    Orderer,
}

/// There is one task for each recipient, so that a retry does not mail the other again.
#[derive(Serialize, Deserialize)]
pub struct SendPlanOrderMail {
    pub order_id: Uuid,
    pub recipient: OrderMailRecipient,
}

impl TaskHandler for SendPlanOrderMail {
    const IDENTIFIER: &'static str = "send_plan_order_mail";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_state(&context);
        let mut connection = state.pool.acquire().await?;
        let order = queries::find_order(&mut connection, self.order_id).await?;
        let Some(order) = order.filter(|order| order.status == PlanOrderStatus::Pending) else {
            return Ok(());
        };
        let address = match self.recipient {
            OrderMailRecipient::BillingEmail => Some(order.billing_email.clone()),
            OrderMailRecipient::Orderer => queries::find_orderer_email(&mut connection, order.id)
                .await?
                .filter(|email| *email != order.billing_email),
        };
        drop(connection);

        let Some(address) = address else {
            return Ok(());
        };
        let mail = compose_order_mail(&state.config, address, &order);
        state.mailer.send(mail).await
    }
}

/// Notifies the admins of each plan that expires soon. A repeated notification is stored once.
#[derive(Default, Serialize, Deserialize)]
pub struct SendPlanExpiryReminders {}

impl TaskHandler for SendPlanExpiryReminders {
    const IDENTIFIER: &'static str = "send_plan_expiry_reminders";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_state(&context);
        let now = state.clock.now();
        let expires_by = now + TimeDelta::days(rules::FIRST_REMINDER_DAYS.into());
        let plans =
            queries::list_expiring_plans(&mut *state.pool.acquire().await?, now, expires_by)
                .await?;

        for plan in plans {
            let event = NotificationEvent::PlanExpiring {
                company_id: plan.company_id,
                expires_at: plan.expires_at,
                threshold_days: rules::select_reminder_threshold(plan.expires_at - now),
            };
            let mut transaction = state.pool.begin().await?;
            let admin_ids = companies::list_admin_ids(&mut transaction, plan.company_id).await?;
            let notifications =
                create_notifications(state, &mut transaction, &admin_ids, None, event).await?;
            transaction.commit().await?;
            notifications.publish(state);
        }
        anyhow::Ok(())
    }
}

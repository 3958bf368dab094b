use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{preference_queries, text::create_excerpt};
use crate::{
    config::Config,
    gateways::{Mail, PushMessage},
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "delivery_channel", rename_all = "snake_case")]
pub enum Channel {
    Push,
    Mail,
}

/// The content of a push or a mail.
pub struct Alert {
    pub recipient_id: Uuid,
    pub summary: String,
    /// Text that a member wrote, such as a comment or a message.
    pub quotation: Option<String>,
    /// An app path.
    pub link: String,
}

/// Call this from a task, so that an outage fails no request and the delivery is retried.
pub async fn send_alert(state: &AppState, channel: Channel, alert: Alert) -> anyhow::Result<()> {
    match channel {
        Channel::Push => state.push_gateway.send(compose_push(alert)).await,
        Channel::Mail => {
            let email = preference_queries::get_email(
                &mut *state.pool.acquire().await?,
                alert.recipient_id,
            )
            .await?;
            state
                .mailer
                .send(compose_mail(&state.config, email, alert))
                .await
        }
    }
}

fn compose_push(alert: Alert) -> PushMessage {
    // A phone shows one line of the title, so a summary that stands alone goes in the body.
    let (title, body) = match alert.quotation {
        Some(quotation) => (alert.summary, create_excerpt(&quotation)),
        None => ("Crewgrid".to_owned(), alert.summary),
    };
    PushMessage {
        user_id: alert.recipient_id,
        title,
        body,
        link: alert.link,
    }
}

fn compose_mail(config: &Config, recipient: String, alert: Alert) -> Mail {
    let mut paragraphs = vec![alert.summary.clone()];
    paragraphs.extend(
        alert
            .quotation
            .map(|quotation| format!("“{}”", create_excerpt(&quotation))),
    );
    paragraphs.push(format!(
        "Open it in Crewgrid:\n{}",
        config.build_app_link(&alert.link)
    ));
    paragraphs.push(format!(
        "Choose which emails you get:\n{}\n",
        config.build_app_link("/settings/notifications")
    ));
    Mail {
        recipient,
        subject: alert.summary,
        text: paragraphs.join("\n\n"),
    }
}

use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, SinglePart},
};
use serde::Serialize;
use url::Url;

const SEND_TIMEOUT: Duration = Duration::from_secs(30);

#[derive(Clone, Debug, Serialize)]
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    /// Call this from a task, so that an outage fails no request and the mail is retried.
    async fn send(&self, mail: Mail) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &Url, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url.as_str())
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self { transport, sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(mail.subject.replace(char::is_control, " "))
            .message_id(None)
            .singlepart(SinglePart::plain(mail.text))?;

        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("SMTP send timed out")?;
        // The text of an SMTP reply can quote the recipient, which must stay out of the logs.
        result.map_err(|error| match error.status() {
            Some(code) => anyhow!("SMTP server replied with status {code}"),
            None => anyhow!("SMTP send failed: {error}"),
        })?;
        Ok(())
    }
}

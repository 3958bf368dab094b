use std::{path::Path, sync::Arc};

use anyhow::anyhow;
use async_trait::async_trait;
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use crewgrid_api::gateways::{
    Clock, Gateways, Mail, Mailer, PushGateway, PushMessage, open_media_store,
};
use parking_lot::Mutex;
use url::Url;
use uuid::Uuid;

#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub push_gateway: Arc<FakePushGateway>,
}

impl Fakes {
    pub fn create_gateways(&self, media_directory: &Path) -> anyhow::Result<Gateways> {
        let media_url = Url::from_directory_path(media_directory)
            .map_err(|()| anyhow!("media_directory must be absolute, got {media_directory:?}"))?;
        Ok(Gateways {
            clock: self.clock.clone(),
            mailer: self.mailer.clone(),
            push_gateway: self.push_gateway.clone(),
            media_store: open_media_store(&media_url)?,
        })
    }
}

/// The system time plus an adjustable offset. It keeps running, so records keep their order.
#[derive(Default)]
pub struct FakeClock {
    offset: Mutex<TimeDelta>,
}

impl FakeClock {
    pub fn advance(&self, duration: TimeDelta) {
        *self.offset.lock() += duration;
    }

    pub fn set_time(&self, time: DateTime<Utc>) {
        *self.offset.lock() = time - Utc::now();
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        (Utc::now() + *self.offset.lock()).trunc_subsecs(6)
    }
}

#[derive(Default)]
pub struct FakeMailer {
    mails: Mutex<Vec<Mail>>,
}

impl FakeMailer {
    pub fn list_mails(&self, recipient: &str) -> Vec<Mail> {
        self.mails
            .lock()
            .iter()
            .filter(|mail| mail.recipient == recipient)
            .cloned()
            .collect()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        self.mails.lock().push(mail);
        Ok(())
    }
}

/// Prints each mail, with its links and codes, to the terminal.
pub struct ConsoleMailer;

#[async_trait]
impl Mailer for ConsoleMailer {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        println!(
            "\n--- Mail to {}: {} ---\n{}",
            mail.recipient, mail.subject, mail.text
        );
        Ok(())
    }
}

#[derive(Default)]
pub struct FakePushGateway {
    messages: Mutex<Vec<PushMessage>>,
}

impl FakePushGateway {
    pub fn list_messages(&self, user_id: Uuid) -> Vec<PushMessage> {
        self.messages
            .lock()
            .iter()
            .filter(|message| message.user_id == user_id)
            .cloned()
            .collect()
    }
}

#[async_trait]
impl PushGateway for FakePushGateway {
    async fn send(&self, message: PushMessage) -> anyhow::Result<()> {
        self.messages.lock().push(message);
        Ok(())
    }
}

//! Outgoing mail.

use std::time::Duration;

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::time::timeout;
use uuid::Uuid;

use crate::config::MailConfig;

const SEND_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    moderator: Mailbox,
}

impl Mailer {
    /// Does not contact the SMTP server.
    pub fn new(config: MailConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is not an SMTP URL")?;
        Ok(Self {
            transport: transport.build(),
            sender: config.mail_sender,
            moderator: config.moderator_email,
        })
    }

    pub fn moderator(&self) -> &Mailbox {
        &self.moderator
    }

    /// Sends `body` as plain text.
    pub async fn send_mail(
        &self,
        recipient: &Mailbox,
        subject: &str,
        body: String,
    ) -> anyhow::Result<()> {
        let message_id = format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain());
        let message = Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(recipient.clone())
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(body)?;
        timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("the SMTP server did not respond within {SEND_TIMEOUT:?}"))?
            .context("failed to send mail")?;
        Ok(())
    }
}

/// Whether an `error` of [`Mailer::send_mail`] is a 5xx reply, which a retry would get again.
pub fn is_permanent_rejection(error: &anyhow::Error) -> bool {
    error.downcast_ref().is_some_and(smtp::Error::is_permanent)
}

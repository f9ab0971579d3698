use std::io;
use std::sync::{Arc, Mutex};

use knurl_server::config::MailConfig;
use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    /// The arguments of `RCPT TO`.
    pub recipients: Vec<String>,
    pub subject: String,
    pub body: String,
}

#[derive(Clone)]
pub struct FakeSmtpServer {
    url: String,
    recipient_reply: Arc<Mutex<&'static str>>,
    mails: Arc<Mutex<Vec<ReceivedMail>>>,
}

impl FakeSmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            recipient_reply: Arc::new(Mutex::new("250 OK")),
            mails: Arc::default(),
        };
        tokio::spawn(server.clone().accept_connections(listener));
        server
    }

    pub fn build_config(&self) -> MailConfig {
        MailConfig {
            smtp_url: self.url.clone(),
            mail_sender: "Knurl <no-reply@example.com>".parse().unwrap(),
            moderator_email: "moderator@example.com".parse().unwrap(),
        }
    }

    pub fn set_recipient_reply(&self, reply: &'static str) {
        *self.recipient_reply.lock().unwrap() = reply;
    }

    pub fn list_mails(&self) -> Vec<ReceivedMail> {
        self.mails.lock().unwrap().clone()
    }

    async fn accept_connections(self, listener: TcpListener) {
        while let Ok((stream, _)) = listener.accept().await {
            tokio::spawn(self.clone().serve_connection(stream));
        }
    }

    async fn serve_connection(self, mut stream: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = stream.split();
        let mut lines = BufReader::new(reader).lines();
        let mut recipients = Vec::new();
        writer.write_all(b"220 Ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            let mut reply = "250 OK";
            if command.starts_with("MAIL FROM:") {
                recipients.clear();
            } else if let Some(recipient) = command.strip_prefix("RCPT TO:") {
                recipients.push(recipient.to_owned());
                reply = *self.recipient_reply.lock().unwrap();
            } else if command == "DATA" {
                writer.write_all(b"354 Continue\r\n").await?;
                let mut source = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    source += &format!("{}\n", line.strip_prefix('.').unwrap_or(&line));
                }
                self.store_mail(recipients.clone(), &source);
            }
            writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
        }
        Ok(())
    }

    fn store_mail(&self, recipients: Vec<String>, source: &str) {
        let message = MessageParser::default().parse(source).unwrap();
        self.mails.lock().unwrap().push(ReceivedMail {
            recipients,
            subject: message.subject().unwrap().to_owned(),
            body: message.body_text(0).unwrap().replace("\r\n", "\n"),
        });
    }
}
